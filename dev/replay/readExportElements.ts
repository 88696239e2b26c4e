import { SaxesParser } from 'saxes';

/** A child of the HealthData root. */
export interface ExportElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  /** The element's own MetadataEntry children, by key. */
  metadata: Partial<Record<string, string>>;
  lineNumber: number;
}

const ROOT_DEPTH = 1;
const ELEMENT_DEPTH = 2;
const METADATA_DEPTH = 3;

// iOS 16 writes WorkoutStatistics with startDate twice, and control characters in metadata.
const TOLERATED_ERROR_PATTERN = /duplicate attribute: startDate|disallowed character\.$/;
const NOT_AN_EXPORT_MESSAGE = 'not an Apple Health export: it has no HealthData root element';

/**
 * Calls `onElement` for each child of the root. Records nested in a Correlation are left out,
 * because an export repeats them at the top level. The DTD, malformed in iOS 16, is not parsed.
 */
export async function readExportElements(
  chunks: AsyncIterable<string>,
  onElement: (element: ExportElement) => void,
): Promise<void> {
  const parser = new SaxesParser();
  let depth = 0;
  let hasRoot = false;
  let element: ExportElement | null = null;

  parser.on('opentag', ({ name, attributes }) => {
    depth += 1;
    if (depth === ROOT_DEPTH) {
      if (name !== 'HealthData') {
        throw new Error(NOT_AN_EXPORT_MESSAGE);
      }
      hasRoot = true;
    } else if (depth === ELEMENT_DEPTH) {
      element = { name, attributes, metadata: {}, lineNumber: parser.line };
    } else if (depth === METADATA_DEPTH && name === 'MetadataEntry' && element && attributes.key) {
      element.metadata[attributes.key] = attributes.value;
    }
  });
  parser.on('closetag', () => {
    if (depth === ELEMENT_DEPTH && element) {
      onElement(element);
    }
    depth -= 1;
  });
  parser.on('error', (error) => {
    if (!hasRoot) {
      throw new Error(NOT_AN_EXPORT_MESSAGE);
    }
    if (!TOLERATED_ERROR_PATTERN.test(error.message)) {
      throw new Error(`the XML is truncated or malformed at line ${error.message}`);
    }
  });

  for await (const chunk of chunks) {
    parser.write(chunk);
  }
  parser.close();
}
