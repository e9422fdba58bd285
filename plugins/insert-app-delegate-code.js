const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** Inserts `code` above the line of AppDelegate.swift that matches `anchor`, or fails the prebuild. */
function insertAppDelegateCode(config, { tag, anchor, code }) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: code,
      tag,
      anchor,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

module.exports = { insertAppDelegateCode };
