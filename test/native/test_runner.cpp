// Runs every test, or with an argument those whose name contains it.
#include "test_runner.h"

#include <atomic>
#include <cstdio>
#include <cstring>
#include <vector>

namespace siang::test {
namespace {

struct TestCase {
  const char* name;
  void (*run)();
};

std::vector<TestCase>& get_test_cases() {
  static std::vector<TestCase> test_cases;
  return test_cases;
}

std::atomic<bool> has_test_failed = false;

}  // namespace

bool register_test(const char* name, void (*run)()) {
  get_test_cases().push_back({name, run});
  return true;
}

void report_failure(const char* file, int line, const std::string& message) {
  has_test_failed = true;
  std::printf("%s:%d: %s\n", file, line, message.c_str());
}

}  // namespace siang::test

int main(int argument_count, char** arguments) {
  const char* filter = argument_count > 1 ? arguments[1] : "";
  int test_count = 0;
  int failure_count = 0;
  for (const auto& [name, run] : siang::test::get_test_cases()) {
    if (std::strstr(name, filter) == nullptr) {
      continue;
    }
    run();
    ++test_count;
    if (siang::test::has_test_failed.exchange(false)) {
      ++failure_count;
      std::printf("FAILED %s\n", name);
    }
  }
  std::printf("%d of %d tests passed\n", test_count - failure_count, test_count);
  return test_count > 0 && failure_count == 0 ? 0 : 1;
}
