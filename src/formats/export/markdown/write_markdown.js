import {gfmStrikethroughToMarkdown} from 'mdast-util-gfm-strikethrough';
import {gfmTaskListItemToMarkdown} from 'mdast-util-gfm-task-list-item';
import {toMarkdown} from 'mdast-util-to-markdown';
import {createSafeFileName} from '../../../utils/file_name';
import {visitBlocks} from '../visit_blocks';
import {addImageEntries} from '../zip/add_image_entries';
import {createZipWriter} from '../zip/zip_writer';
import {convertBlock} from './convert_block';

const OPTIONS = {
  bullet: '-',
  extensions: [gfmStrikethroughToMarkdown(), gfmTaskListItemToMarkdown()],
};

/** Two adjacent lists stay apart only if their markers differ. */
const ADJACENT_LIST_OPTIONS = {...OPTIONS, bullet: '*', bulletOrdered: ')'};

export async function writeMarkdown(output, context) {
  let separator = '';
  let precedingListCount = 0;

  async function writeBlock(block) {
    const root = {type: 'root', children: convertBlock(block)};
    const options = precedingListCount % 2 ? ADJACENT_LIST_OPTIONS : OPTIONS;
    await output.writeText(separator + toMarkdown(root, options));
    separator = '\n';
    precedingListCount = block.type === 'list' ? precedingListCount + 1 : 0;
  }

  for (const section of context.manuscript.sections) {
    await visitBlocks(section, context, writeBlock);
  }
}

/** Writes a ZIP archive of the Markdown file and its images directory. */
export async function writeMarkdownArchive(output, context) {
  const zip = createZipWriter(output, context);
  const fileName = createSafeFileName(context.manuscript.baseName, 'md');
  await zip.addEntry(fileName, entry => writeMarkdown(entry, context));
  await addImageEntries(zip, 'images', context);
  await zip.closeArchive();
}
