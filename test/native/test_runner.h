// A minimal test runner, so that the tests need nothing beyond a C++ compiler.
#pragma once

#include <sstream>
#include <string>

namespace siang::test {

bool register_test(const char* name, void (*run)());

// Marks the running test as failed. Any thread.
void report_failure(const char* file, int line, const std::string& message);

template <typename Actual, typename Expected>
std::string describe_comparison(const char* expression, const Actual& actual,
                                const Expected& expected) {
  std::ostringstream text;
  text << expression << ": received " << actual << ", compared with " << expected;
  return text.str();
}

}  // namespace siang::test

#define TEST(name)                                                           \
  void name();                                                               \
  const bool name##_is_registered = siang::test::register_test(#name, name); \
  void name()

#define EXPECT_THAT(actual, comparison, expected)                                               \
  do {                                                                                          \
    const auto actual_value = (actual);                                                         \
    const auto expected_value = (expected);                                                     \
    if (!(actual_value comparison expected_value)) {                                            \
      siang::test::report_failure(                                                              \
          __FILE__, __LINE__,                                                                   \
          siang::test::describe_comparison(#actual " " #comparison " " #expected, actual_value, \
                                           expected_value));                                    \
    }                                                                                           \
  } while (false)

#define EXPECT(condition) EXPECT_THAT(static_cast<bool>(condition), ==, true)
