# Configures and builds one directory. The lock makes concurrent builds of it take turns.
file(LOCK "${BUILD_DIRECTORY}" DIRECTORY)

function(run_step)
  execute_process(COMMAND ${ARGN} RESULT_VARIABLE exit_code OUTPUT_VARIABLE log ERROR_VARIABLE log)
  if(NOT exit_code EQUAL 0)
    message("${log}")
    message(FATAL_ERROR "The build in ${BUILD_DIRECTORY} failed.")
  endif()
  if(log MATCHES "warning:")
    message("${log}")
  endif()
endfunction()

if(NOT EXISTS "${BUILD_DIRECTORY}/cmake_install.cmake")
  run_step(${CONFIGURE_COMMAND} -S "${SOURCE_DIRECTORY}" -B "${BUILD_DIRECTORY}"
    -DCMAKE_RULE_MESSAGES=OFF)
endif()
run_step("${CMAKE_COMMAND}" --build "${BUILD_DIRECTORY}" --parallel "${JOB_COUNT}")

# The rename is atomic, so a reader never sees a partial file.
if(PUBLISHED_PATH)
  configure_file("${BUILD_DIRECTORY}/${PRODUCT_NAME}" "${BUILD_DIRECTORY}/published" COPYONLY)
  file(RENAME "${BUILD_DIRECTORY}/published" "${PUBLISHED_PATH}")
endif()
