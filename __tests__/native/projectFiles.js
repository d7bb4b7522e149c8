import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ANDROID_MAIN = 'android/app/src/main';
export const XCODE_PROJECT = 'ios/Sorrel.xcodeproj/project.pbxproj';

export function resolveProjectPath(...segments) {
  return path.join(__dirname, '../..', ...segments);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function listDirectory(relativePath) {
  return readdirSync(resolveProjectPath(relativePath));
}

/** Drops comments and the whitespace between tags, so that tests match markup only. */
export function readXml(relativePath) {
  return readProjectFile(relativePath)
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><');
}

/** Returns the first capture group of every match of a global pattern. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
