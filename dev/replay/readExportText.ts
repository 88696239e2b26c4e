import { createReadStream } from 'node:fs';
import { extname } from 'node:path';

import { greatest } from 'd3-array';
import { type Entry, openPromise } from 'yauzl';

/** The main file's name is localized, so it is the XML file that is none of the others. */
function isMainFileCandidate({ fileName }: Entry): boolean {
  return /\.xml$/i.test(fileName) && !/_cda\.xml$|(^|\/)(__MACOSX\/|\._)/i.test(fileName);
}

async function* readArchiveText(path: string): AsyncGenerator<string> {
  const archive = await openPromise(path, { autoClose: false });
  try {
    const entries: Entry[] = [];
    for await (const entry of archive.eachEntry()) {
      entries.push(entry);
    }
    const mainEntry = greatest(
      entries.filter(isMainFileCandidate),
      (entry) => entry.uncompressedSize,
    );
    if (!mainEntry) {
      throw new Error('not an Apple Health export: the archive has no export XML file');
    }
    const stream = await archive.openReadStreamPromise(mainEntry);
    yield* stream.setEncoding('utf8');
  } finally {
    archive.close();
  }
}

/** Streams the XML of an export, from its zip archive or from the extracted file. */
export function readExportText(path: string): AsyncIterable<string> {
  return extname(path).toLowerCase() === '.zip'
    ? readArchiveText(path)
    : createReadStream(path, 'utf8');
}
