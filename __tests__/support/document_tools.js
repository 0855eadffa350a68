import {execFileSync, spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {getChromiumLaunchOptions} from '../../e2e/support/chromium';

/** Where Debian's epubcheck package installs it. */
const DEFAULT_EPUBCHECK_JAR = '/usr/share/java/epubcheck.jar';

function runProgram(program, parameters) {
  return execFileSync(program, parameters, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

/** Returns the result of task(filePath, directory), then removes the directory. */
function withTemporaryFile(fileName, content, task) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'quirelet-'));
  try {
    const filePath = path.join(directory, fileName);
    fs.writeFileSync(filePath, content);
    return task(filePath, directory);
  } finally {
    fs.rmSync(directory, {recursive: true, force: true, maxRetries: 5});
  }
}

/** Opens docxBytes in LibreOffice and returns the bytes that it saves with extension. */
export function convertDocx(docxBytes, extension) {
  return withTemporaryFile('book.docx', docxBytes, (filePath, directory) => {
    const outputDirectory = path.join(directory, 'output');
    runProgram('soffice', [
      `-env:UserInstallation=${pathToFileURL(directory)}/profile`,
      '--headless',
      '--convert-to',
      extension,
      '--outdir',
      outputDirectory,
      filePath,
    ]);
    return fs.readFileSync(path.join(outputDirectory, `book.${extension}`));
  });
}

/**
 * Prints the request of a renderPdf call with Chromium and returns the PDF's
 * bytes. base64ByFileName holds the files that html refers to.
 */
export function printToPdf(
  {html, pageWidth, pageHeight, margin},
  base64ByFileName = {},
) {
  const pageStyle = `<style>@page {size: ${pageWidth}pt ${pageHeight}pt; margin: ${margin}pt}</style>`;
  const {executablePath, args} = getChromiumLaunchOptions();
  return withTemporaryFile(
    'book.html',
    html + pageStyle,
    (filePath, directory) => {
      for (const [fileName, base64] of Object.entries(base64ByFileName)) {
        fs.writeFileSync(path.join(directory, fileName), base64, 'base64');
      }
      const pdfPath = path.join(directory, 'book.pdf');
      runProgram(executablePath, [
        ...args,
        '--headless',
        '--no-sandbox',
        '--no-pdf-header-footer',
        `--user-data-dir=${path.join(directory, 'profile')}`,
        `--print-to-pdf=${pdfPath}`,
        filePath,
      ]);
      return fs.readFileSync(pdfPath);
    },
  );
}

export function readPdfPageTexts(pdfBytes) {
  return withTemporaryFile('book.pdf', pdfBytes, filePath =>
    runProgram('pdftotext', ['-layout', filePath, '-'])
      .split('\f')
      .slice(0, -1),
  );
}

/** Returns Poppler's XML of each line's font and links, and each image's size in points. */
export function readPdfLayout(pdfBytes) {
  return withTemporaryFile('book.pdf', pdfBytes, (filePath, directory) => {
    const xmlPath = path.join(directory, 'layout.xml');
    runProgram('pdftohtml', ['-xml', '-zoom', '1', filePath, xmlPath]);
    return fs.readFileSync(xmlPath, 'utf8');
  });
}

/** Returns EPUBCheck's errors and warnings as text, which is empty for a valid file. */
export function checkEpub(epubBytes) {
  const jarPath = process.env.EPUBCHECK_JAR ?? DEFAULT_EPUBCHECK_JAR;
  return withTemporaryFile('book.epub', epubBytes, filePath => {
    // Without the optimizing compiler, a short run takes half the CPU time.
    const {error, stdout, stderr} = spawnSync(
      'java',
      ['-XX:TieredStopAtLevel=1', '-jar', jarPath, '--quiet', filePath],
      {encoding: 'utf8'},
    );
    if (error) {
      throw error;
    }
    return stdout + stderr;
  });
}
