#include <random>

#include "test_host.h"
#include "test_runner.h"

namespace siang::test {
namespace {

constexpr int kUserPresetNumber = 2;

// A project with an edited user preset, a tuning, the arpeggiator and a mapping.
std::string create_project_state() {
  TestHost host;
  siang_host_select_preset(host.get(), kUserPresetNumber, nullptr);
  host.set_value(parameter::kCutoff, 777);
  host.set_value(parameter::kResonance, 1.0f / 3);
  host.set_value(parameter::kArpeggiatorIsEnabled, 1);
  siang_engine_set_parameter(host.get_engine(), parameter::kTuningSystem, 1);
  const int32_t mapping[] = {parameter::kDrive, 16, 21};
  siang_engine_set_midi_mappings(host.get_engine(), mapping, 3);
  return host.get_state();
}

TEST(state_round_trips_to_identical_audio) {
  TestHost original;
  ParameterValues values = create_patch(1, static_cast<int>(EffectType::kChorus));
  values[parameter::kCutoff] = 1234.5678f;
  values[parameter::kEdit2] = 1.0f / 3;
  load_patch(original.get_engine(), values);
  siang_engine_set_parameter(original.get_engine(), parameter::kTuningReferenceHz, 431.7f);
  TestHost restored;

  restored.set_state(original.get_state());

  original.prepare();
  restored.prepare();
  const Samples expected = original.play_chord();
  EXPECT_THAT(get_peak(expected), >, 0.05f);
  EXPECT(restored.play_chord() == expected);
}

TEST(state_keeps_the_preset_name_performance_settings_and_mappings) {
  TestHost host;

  host.set_state(create_project_state());

  for (const char* line : {"\nname My Pad\n", "\nvalue tuning.system 1\n",
                           "\nvalue arpeggiator.isEnabled 1\n", "\nmapping drive 16 21\n"}) {
    EXPECT(host.get_state().find(line) != std::string::npos);
  }
}

TEST(state_sounds_the_same_set_before_or_after_prepare) {
  TestHost early;
  early.set_state(create_project_state());
  early.prepare();

  TestHost late;
  late.prepare();
  late.set_state(create_project_state());

  EXPECT(early.play_chord() == late.play_chord());
}

TEST(state_skips_unknown_and_invalid_lines) {
  TestHost host;

  host.set_state(
      "siang-state 7\npreset id\nfuture line\nvalue futurePath 3\nvalue cutoff nan\nvalue glide\n"
      "value width 0.5x\nvalue model 1e30\nmapping cutoff 99 1e20\nvalue drive 0.25");

  EXPECT_THAT(host.get_value(parameter::kCutoff), ==, 20000);
  EXPECT_THAT(host.get_value(parameter::kWidth), ==, 0);
  EXPECT_THAT(host.get_value(parameter::kModel), ==, kModelTypeCount - 1);
  EXPECT_THAT(host.get_value(parameter::kDrive), ==, 0.25f);
  EXPECT(host.get_state().find("mapping") == std::string::npos);
}

TEST(text_that_is_not_a_state_changes_nothing) {
  TestHost host;
  host.set_state(create_project_state());

  for (const char* text :
       {"", "{}", "siang-state 1\n", kUserMenu, static_cast<const char*>(nullptr)}) {
    EXPECT(!siang_host_set_state(host.get(), text));
  }

  EXPECT_THAT(host.get_state(), ==, create_project_state());
}

TEST(corrupted_state_always_renders_within_range) {
  const std::string valid_state = create_project_state();
  std::minstd_rand random(1);
  TestHost host;
  host.prepare();
  for (int run = 0; run < 40; ++run) {
    std::string state = valid_state.substr(0, 1 + random() % valid_state.size());
    for (int change = 0; change < 100; ++change) {
      state[random() % state.size()] = "0123456789-e. \n\xff"[random() % 16];
    }

    host.set_state("siang-state 1\npreset id\n" + state);

    EXPECT_THAT(get_peak(host.render(1024, {TestHost::create_midi_event(0, create_note_on(60))})),
                <=, 1);
  }
}

TEST(reapplying_the_preset_that_a_state_names_keeps_its_edits) {
  TestHost host;
  host.set_state(create_project_state());

  siang_host_select_preset(host.get(), kUserPresetNumber, "User: My Pad");

  EXPECT_THAT(host.get_value(parameter::kCutoff), ==, 777);
}

TEST(choosing_the_same_preset_two_seconds_later_discards_the_edits) {
  TestHost host;
  host.set_state(create_project_state());
  for (int poll = 0; poll < 2 * 30; ++poll) {
    siang_host_poll_changes(host.get());
  }

  siang_host_select_preset(host.get(), kUserPresetNumber, "User: My Pad");

  EXPECT_THAT(host.get_value(parameter::kCutoff), ==, 1200);
}

TEST(choosing_another_preset_after_a_state_loads_it) {
  TestHost host;
  host.set_state(create_project_state());

  siang_host_select_preset(host.get(), 1, "Bass");

  EXPECT_THAT(host.get_value(parameter::kCutoff), ==, 300);
}

TEST(renamed_deleted_or_replaced_preset_leaves_a_project_unchanged) {
  for (const char* user_menu :
       {"siang-menu 1\npreset pad-id\nname New\ntitle User: New\n", "siang-menu 1\n",
        "siang-menu 1\npreset other-id\nname My Pad\ntitle User: My Pad\n"}) {
    TestHost host;
    siang_host_set_menu(host.get(), kFactoryMenu, user_menu);

    host.set_state(create_project_state());
    siang_host_select_preset(host.get(), kUserPresetNumber, "User: My Pad");

    EXPECT_THAT(host.get_state(), ==, create_project_state());
  }
}

TEST(new_instance_shows_the_first_preset) {
  TestHost host;

  EXPECT_THAT(host.get_current_title(), ==, "Init");
}

TEST(preset_title_takes_precedence_over_a_stale_number) {
  TestHost host;

  siang_host_select_preset(host.get(), 1, "User: My Pad");

  EXPECT_THAT(siang_host_get_current_preset_number(host.get()), ==, kUserPresetNumber);
}

TEST(preset_outside_the_menu_is_refused) {
  TestHost host;

  EXPECT(!siang_host_select_preset(host.get(), 3, nullptr));
  EXPECT(!siang_host_select_preset(host.get(), -1, ""));
}

TEST(preset_leaves_the_performance_settings_alone) {
  TestHost host;
  host.set_value(parameter::kArpeggiatorIsEnabled, 1);

  siang_host_select_preset(host.get(), 1, nullptr);

  EXPECT_THAT(host.get_value(parameter::kArpeggiatorIsEnabled), ==, 1);
}

TEST(program_change_loads_its_preset_at_the_next_poll) {
  TestHost host;
  host.prepare();
  siang_host_poll_changes(host.get());

  host.render(512, {TestHost::create_midi_event(0, {0xC0, 1, 0xF8})});
  EXPECT_THAT(host.get_current_title(), ==, "Init");

  EXPECT_THAT(siang_host_poll_changes(host.get()), ==,
              kSiangHostChangeCurrentPreset | kSiangHostChangeAllParameters);
  EXPECT_THAT(host.get_value(parameter::kCutoff), ==, 300);
}

TEST(bank_select_reaches_a_preset_beyond_the_first_128) {
  std::string user_menu = "siang-menu 1\n";
  for (int number = kUserPresetNumber; number <= 130; ++number) {
    user_menu += "preset id-" + std::to_string(number) + "\n";
  }
  TestHost host;
  siang_host_set_menu(host.get(), kFactoryMenu, user_menu.c_str());

  host.render(512, {TestHost::create_midi_event(0, {0xB0, 0, 1}),
                    TestHost::create_midi_event(0, {0xC0, 2, 0xF8})});
  siang_host_poll_changes(host.get());

  EXPECT_THAT(siang_host_get_current_preset_number(host.get()), ==, 130);
}

TEST(state_supersedes_a_program_change_that_is_still_pending) {
  TestHost host;
  host.render(512, {TestHost::create_midi_event(0, {0xC0, 1, 0xF8})});

  host.set_state(create_project_state());
  siang_host_poll_changes(host.get());

  EXPECT_THAT(host.get_value(parameter::kCutoff), ==, 777);
}

TEST(menu_is_announced_only_when_its_titles_change) {
  TestHost host;
  siang_host_poll_changes(host.get());

  siang_host_set_menu(host.get(), kFactoryMenu, kUserMenu);
  EXPECT_THAT(siang_host_poll_changes(host.get()), ==, 0);

  siang_host_set_menu(host.get(), kFactoryMenu, nullptr);
  EXPECT(siang_host_poll_changes(host.get()) & kSiangHostChangeMenu);
}

TEST(preset_saved_by_the_editor_gets_its_title_once_the_menu_lists_it) {
  TestHost host;
  siang_host_set_menu(host.get(), kFactoryMenu, nullptr);
  siang_host_set_current_preset(host.get(), "pad-id", "My Pad");

  siang_host_set_menu(host.get(), kFactoryMenu, kUserMenu);

  EXPECT_THAT(host.get_current_title(), ==, "User: My Pad");
}

}  // namespace
}  // namespace siang::test
