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

/** Prints the request of a renderPdf call with Chromium and returns the PDF's bytes. */
export function printToPdf({html, pageWidth, pageHeight, margin}) {
  const pageStyle = `<style>@page {size: ${pageWidth}pt ${pageHeight}pt; margin: ${margin}pt}</style>`;
  const {executablePath, args} = getChromiumLaunchOptions();
  return withTemporaryFile(
    'book.html',
    html + pageStyle,
    (filePath, directory) => {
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

/**
 * Reads a PDF with Poppler. Returns the text of each page, and `layoutXml`,
 * which has each line's position, font and links, and each image's size, in points.
 */
export function readPdf(pdfBytes) {
  return withTemporaryFile('book.pdf', pdfBytes, (filePath, directory) => {
    const text = runProgram('pdftotext', ['-layout', filePath, '-']);
    const xmlPath = path.join(directory, 'layout.xml');
    runProgram('pdftohtml', ['-xml', '-zoom', '1', filePath, xmlPath]);
    return {
      pageTexts: text.split('\f').slice(0, -1),
      layoutXml: fs.readFileSync(xmlPath, 'utf8'),
    };
  });
}

/** Returns EPUBCheck's errors and warnings as text, which is empty for a valid file. */
export function checkEpub(epubBytes) {
  const jarPath = process.env.EPUBCHECK_JAR ?? DEFAULT_EPUBCHECK_JAR;
  return withTemporaryFile('book.epub', epubBytes, filePath => {
    const {error, stdout, stderr} = spawnSync(
      'java',
      ['-jar', jarPath, '--quiet', filePath],
      {encoding: 'utf8'},
    );
    if (error) {
      throw error;
    }
    return stdout + stderr;
  });
}
