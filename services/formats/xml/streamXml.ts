import {Parser} from 'htmlparser2';
import type {ByteSource} from '../../../models/bytes';
import {openText} from '../../text/decodeText';
import {assertFeatureSize, assertNesting} from '../../../utils/limits';
import {xmlNode} from './xmlNode';
import type {XmlNode} from './xmlNode';

/** About 5 ms of work for an interpreter. */
const SLICE_LENGTH = 4096;
/** What an element counts towards the size of a feature, besides its text. */
const ELEMENT_BYTES = 128;

interface XmlVisitor {
  /** Gets each element as it ends. True means done with, so it is let go. */
  take(node: XmlNode, parent: XmlNode): boolean;
  /** Awaited between slices of the text. */
  pause(progress: number): Promise<void>;
}

/** Reads XML of any size, holding only the elements that are not yet taken. */
export const streamXml = async (
  file: ByteSource,
  visitor: XmlVisitor,
): Promise<void> => {
  const open: {parent: XmlNode; heldBefore: number; tagEnd: number}[] = [];
  let current = xmlNode('', []);
  let released = 0;
  let fed = 0;
  let isComplete = false;

  const parser: Parser = new Parser(
    {
      onopentag: (tag, attributes) => {
        open.push({
          parent: current,
          heldBefore: parser.startIndex - released,
          tagEnd: parser.endIndex,
        });
        assertNesting(open.length);
        isComplete = false;
        released -= ELEMENT_BYTES;
        current = xmlNode(tag.slice(tag.indexOf(':') + 1), [], attributes);
      },
      ontext: text => current.children.push(text),
      onclosetag: (tag, isImplied) => {
        const {parent, heldBefore, tagEnd} = open.pop()!;
        const closesItself = tagEnd === parser.endIndex;
        if (isImplied && !closesItself) {
          throw new Error(
            `The XML is damaged: <${tag.slice(0, 40)}> is never closed.`,
          );
        }
        if (visitor.take(current, parent)) {
          released = parser.endIndex + 1 - heldBefore;
          // The indentation before it goes too.
          while (typeof parent.children.at(-1) === 'string') {
            released += String(parent.children.pop()).length;
          }
        } else {
          parent.children.push(current);
        }
        current = parent;
        isComplete = open.length === 0;
      },
    },
    {xmlMode: true},
  );

  const reader = openText(file);
  for (let text; (text = await reader.next()) !== null;) {
    for (let at = 0; at < text.length; at += SLICE_LENGTH) {
      parser.write(text.slice(at, at + SLICE_LENGTH));
      await visitor.pause(reader.progress());
    }
    fed += text.length;
    assertFeatureSize(fed - released);
  }
  if (!isComplete) {
    const place = current.name
      ? `inside <${current.name.slice(0, 40)}>`
      : 'too soon';
    throw new Error(`The XML ends ${place}: the file is incomplete.`);
  }
};
