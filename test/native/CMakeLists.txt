cmake_minimum_required(VERSION 3.18)
project(siang_native_tests LANGUAGES CXX)

set(SANITIZERS "" CACHE STRING "The value of -fsanitize, or empty for none")

# As in the engine: UBSan rejects its objects in code that expects type information.
add_compile_options(-fno-rtti)

file(GLOB test_sources CONFIGURE_DEPENDS *_test.cpp)
if(SANITIZERS)
  add_compile_options(-fsanitize=${SANITIZERS} -fno-sanitize-recover=all -g1)
  add_link_options(-fsanitize=${SANITIZERS})
  # Makes the standard containers check their indices.
  add_compile_definitions(_GLIBCXX_ASSERTIONS)
  # It replaces operator new, which the sanitizers must own.
  list(FILTER test_sources EXCLUDE REGEX "memory_test")
endif()

add_subdirectory(../../modules/synth-engine/cpp engine)
# The plain build compiles each file alone, as the phone builds do, so it finds a missing include.
if(SANITIZERS OR CMAKE_CROSSCOMPILING)
  set_target_properties(siang_engine PROPERTIES UNITY_BUILD ON)
endif()
# Parsing these takes most of the compile time.
target_precompile_headers(siang_engine PRIVATE
  <algorithm> <array> <atomic> <cmath> <memory> <mutex> <string> <vector>)
if(SANITIZERS)
  target_compile_options(siang_engine PRIVATE -O1)
else()
  add_executable(render_reference render_reference.cpp)
  target_link_libraries(render_reference PRIVATE siang_engine)
endif()

if(NOT CMAKE_CROSSCOMPILING)
  find_package(Threads REQUIRED)
  add_executable(native_tests test_runner.cpp ${test_sources})
  target_link_libraries(native_tests PRIVATE siang_engine Threads::Threads)
  set_target_properties(native_tests PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0)
endif()
