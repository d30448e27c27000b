#include <set>

#include "test_host.h"
#include "test_runner.h"

namespace siang::test {
namespace {

// Returns the pending events as text, such as "touch 101=777;".
std::string take_events(TestHost& host) {
  constexpr const char* kTypeNames[] = {"value", "touch", "release"};
  std::ostringstream text;
  siang_host_poll_changes(host.get());
  for (SiangParameterEvent event; siang_host_take_parameter_event(host.get(), &event);) {
    text << kTypeNames[event.type] << ' ' << event.address << '=' << event.value << ';';
  }
  return text.str();
}

void edit_cutoff(TestHost& host, float value) {
  siang_engine_set_parameter(host.get_engine(), parameter::kCutoff, value);
}

TEST(parameter_tree_has_unique_identifiers_without_dots) {
  std::set<std::string> identifiers;
  SiangParameterInfo info;
  for (int tree_index = 0; siang_host_get_parameter_info(tree_index, &info); ++tree_index) {
    identifiers.insert(info.identifier);
    EXPECT(std::string(info.identifier).find('.') == std::string::npos);
  }

  EXPECT_THAT(static_cast<int>(identifiers.size()), ==, siang_host_get_parameter_count());
  EXPECT(identifiers.contains("ampEnv_attack"));
}

TEST(host_cannot_automate_a_setting) {
  TestHost host;
  const std::string state = host.get_state();

  host.set_value(parameter::kTuningSystem, 1);

  EXPECT_THAT(host.get_state(), ==, state);
}

TEST(gesture_between_two_polls_is_reported_as_touch_value_and_release) {
  TestHost host;

  siang_host_set_parameter_touched(host.get(), parameter::kCutoff, true);
  edit_cutoff(host, 777);
  siang_host_set_parameter_touched(host.get(), parameter::kCutoff, false);

  EXPECT_THAT(take_events(host), ==, "touch 101=777;value 101=777;release 101=777;");
}

TEST(touch_is_not_released_while_the_gesture_continues) {
  TestHost host;

  siang_host_set_parameter_touched(host.get(), parameter::kCutoff, true);

  EXPECT_THAT(take_events(host), ==, "touch 101=20000;");
  EXPECT_THAT(take_events(host), ==, "");
}

TEST(mapped_controller_is_reported_to_the_host_without_an_editor) {
  TestHost host;
  const int32_t mapping[] = {parameter::kCutoff, 1, 74};
  siang_engine_set_midi_mappings(host.get_engine(), mapping, 3);
  host.prepare();

  host.render(64, {TestHost::create_midi_event(0, {0xB0, 74, 0})});

  EXPECT_THAT(take_events(host), ==, "value 101=20;");
}

TEST(automation_is_not_reported_back_to_the_host) {
  TestHost host;
  host.prepare();

  host.set_value(parameter::kCutoff, 500);
  host.render(64, {TestHost::create_parameter_event(0, parameter::kDrive, 1)});

  EXPECT_THAT(take_events(host), ==, "");
}

TEST(echo_of_a_reported_value_does_not_undo_a_newer_edit) {
  TestHost host;
  edit_cutoff(host, 500);
  take_events(host);
  edit_cutoff(host, 600);

  host.set_value(parameter::kCutoff, 500);

  EXPECT_THAT(host.get_value(parameter::kCutoff), ==, 600);
}

}  // namespace
}  // namespace siang::test
