import { formatJsonReport, formatTextReport } from './formatReport';
import { parseArguments } from './parseArguments';
import { parseExport } from './parseExport';
import { readExportText } from './readExportText';
import { replayExport } from './replayExport';

type Output = Pick<Console, 'log' | 'error'>;

async function printReport(args: string[], output: Output): Promise<void> {
  const { path, now, timeZone, date, isJson } = parseArguments(args);
  const healthExport = await parseExport(readExportText(path), now).catch((error: Error) => {
    throw new Error(`${path}: ${error.message}`, { cause: error });
  });
  const result = await replayExport(healthExport, timeZone, date);

  const { skippedRecords } = healthExport;
  if (skippedRecords.length > 0) {
    output.error(
      `Warning: unreadable records skipped: ${skippedRecords.length}. The first is on ${skippedRecords[0]}`,
    );
  }
  output.log(isJson ? formatJsonReport(result) : formatTextReport(result));
}

/** Returns the exit status. */
export async function runReplay(args: string[], output: Output): Promise<number> {
  try {
    await printReport(args, output);
    return 0;
  } catch (error) {
    // Some messages of parseArgs span several lines.
    output.error(`Error: ${(error as Error).message.replaceAll('\n', ' ')}`);
    return 1;
  }
}
