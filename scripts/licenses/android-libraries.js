const fs = require('node:fs');
const path = require('node:path');

const { readStandardText } = require('./license-text');

const GRADLE_FILE = path.resolve(__dirname, '../../modules/hotspot-service/android/build.gradle');

/** By Maven group. Maven artifacts are not installed with the npm packages, so their notices are kept here. */
const NOTICES = {
  'androidx.core': { license: 'Apache-2.0', copyright: 'Copyright The Android Open Source Project' },
  'com.facebook.react': { license: 'MIT', copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.' },
  'dev.rikka.shizuku': { license: 'MIT', copyright: 'Copyright (c) 2021 RikkaW' },
  'org.jetbrains.kotlinx': { license: 'Apache-2.0', copyright: 'Copyright JetBrains s.r.o.' },
  'org.lsposed.hiddenapibypass': { license: 'Apache-2.0', copyright: 'Copyright 2021 LSPosed' },
};

/** The `implementation` and `api` dependencies of the native module. */
function readAndroidLibraries() {
  const declarations = fs
    .readFileSync(GRADLE_FILE, 'utf8')
    .matchAll(/^\s*(?:implementation|api)[ (]['"]([^:'"]+):([^:'"]+)/gm);
  return [...declarations].map(([, group, artifact]) => {
    const notice = NOTICES[group];
    if (!notice) throw new Error(`NOTICES in ${__filename} has no entry for the Maven group ${group}`);
    return { name: `${group}:${artifact}`, ...notice, text: readStandardText(notice.license) };
  });
}

module.exports = { readAndroidLibraries };
