import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns slash-separated paths relative to `directory`, from all of its subdirectories. */
export function listFiles(directory: string, pathPattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => pathPattern.test(filePath));
}
