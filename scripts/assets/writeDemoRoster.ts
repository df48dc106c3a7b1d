import { writeFile } from 'node:fs/promises';
import { PageSizes, PDFDocument, type PDFFont, type PDFPage, rgb, StandardFonts } from 'pdf-lib';

import { type Portrait, renderPortrait } from './renderPortrait';

type Student = Portrait & { name: string; major: string };
type Fonts = { regular: PDFFont; bold: PDFFont };

const STUDENTS: Student[] = [
  { name: 'Adaeze Okafor', major: 'Biology', head: 'cornrows2', skinTone: 3 },
  { name: 'Ben Whitaker', major: 'Chemistry', head: 'short4', skinTone: 1, hairColor: 'blond' },
  { name: 'Chloé Lefèvre', major: 'Ecology', head: 'bangs', skinTone: 1, hairColor: 'brown' },
  { name: 'Daniel Seo', major: 'Statistics', head: 'short2', skinTone: 1, glasses: 'glasses2' },
  { name: 'Esther Mensah', major: 'Nursing', head: 'buns', skinTone: 3 },
  { name: 'Farid Haddad', major: 'Geology', head: 'short1', skinTone: 2, facialHair: 'chin' },
  { name: 'Greta Müller', major: 'Biology', head: 'grayBun', skinTone: 1, hairColor: 'blond' },
  { name: 'Henry Adeyemi', major: 'Physics', head: 'flatTop', skinTone: 3 },
  { name: 'Inês Carvalho', major: 'Ecology', head: 'medium3', skinTone: 2 },
  { name: 'José Núñez', major: 'Biology', head: 'pomp', skinTone: 2 },
  { name: 'Kavya Iyer', major: 'Chemistry', head: 'medium2', skinTone: 3 },
  { name: "Liam O'Connor", major: 'Geology', head: 'grayShort', skinTone: 1, hairColor: 'red' },
  { name: 'Mariam Yusuf', major: 'Nursing', head: 'hijab', skinTone: 3 },
  { name: 'Noah Fischer', major: 'Physics', head: 'hatBeanie', skinTone: 1 },
  { name: 'Olivia Chen', major: 'Statistics', head: 'mediumBangs', skinTone: 1 },
  { name: 'Paulo Ribeiro', major: 'Ecology', head: 'twists', skinTone: 3 },
  {
    name: 'Ruby Sinclair',
    major: 'Biology',
    head: 'mediumBangs2',
    skinTone: 2,
    hairColor: 'auburn',
  },
  { name: 'Søren Dahl', major: 'Chemistry', head: 'shaved2', skinTone: 1, glasses: 'glasses' },
];

const TITLE = 'Marine Biology 210';
const PORTRAIT_PIXELS = 600;

/** Lengths are in points. A PDF's origin is at the bottom left. */
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 60;
const HEADER_HEIGHT = 104;
const COLUMN_COUNT = 3;
const STUDENTS_PER_PAGE = 9;
const PORTRAIT_SIDE = 140;
const COLUMN_PITCH = (PAGE_WIDTH - 2 * MARGIN - PORTRAIT_SIDE) / (COLUMN_COUNT - 1);
const ROW_PITCH = 202;
const GRID_TOP = PAGE_HEIGHT - HEADER_HEIGHT - 36;

const WHITE = rgb(1, 1, 1);
const TEAL = rgb(0.06, 0.33, 0.38);
const TEXT_COLOR = rgb(0.06, 0.09, 0.16);
const MUTED_COLOR = rgb(0.35, 0.4, 0.47);

function drawHeaderAndFooter(page: PDFPage, fonts: Fonts, pageLabel: string): void {
  const headerBottom = PAGE_HEIGHT - HEADER_HEIGHT;
  page.drawRectangle({ y: headerBottom, width: PAGE_WIDTH, height: HEADER_HEIGHT, color: TEAL });
  page.drawText(TITLE, {
    x: MARGIN,
    y: headerBottom + 48,
    size: 26,
    font: fonts.bold,
    color: WHITE,
  });
  page.drawText('Class roster  ·  Fall semester  ·  Tuesdays and Thursdays, Room 114', {
    x: MARGIN,
    y: headerBottom + 26,
    size: 11,
    font: fonts.regular,
    color: WHITE,
  });

  const footerStyle = { y: 30, size: 9, font: fonts.regular, color: MUTED_COLOR };
  const pageLabelWidth = fonts.regular.widthOfTextAtSize(pageLabel, footerStyle.size);
  page.drawText('Harbor Point College  ·  Office of the Registrar', { ...footerStyle, x: MARGIN });
  page.drawText(pageLabel, { ...footerStyle, x: PAGE_WIDTH - MARGIN - pageLabelWidth });
}

async function drawStudent(
  page: PDFPage,
  fonts: Fonts,
  student: Student,
  cellIndex: number,
): Promise<void> {
  const x = MARGIN + (cellIndex % COLUMN_COUNT) * COLUMN_PITCH;
  const y = GRID_TOP - Math.floor(cellIndex / COLUMN_COUNT) * ROW_PITCH - PORTRAIT_SIDE;
  const jpeg = await renderPortrait(student, STUDENTS.indexOf(student), PORTRAIT_PIXELS);
  const image = await page.doc.embedJpg(new Uint8Array(jpeg));

  page.drawImage(image, { x, y, width: PORTRAIT_SIDE, height: PORTRAIT_SIDE });
  page.drawText(student.name, { x, y: y - 19, size: 13, font: fonts.bold, color: TEXT_COLOR });
  page.drawText(student.major, { x, y: y - 34, size: 10, font: fonts.regular, color: MUTED_COLOR });
}

export async function writeDemoRoster(outputPath: string): Promise<void> {
  // Without dates in its metadata, the file is the same on every run.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(TITLE);
  const fonts = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };

  const pageCount = Math.ceil(STUDENTS.length / STUDENTS_PER_PAGE);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = pdf.addPage(PageSizes.Letter);
    drawHeaderAndFooter(page, fonts, `Page ${pageIndex + 1} of ${pageCount}`);

    const firstIndex = pageIndex * STUDENTS_PER_PAGE;
    const pageStudents = STUDENTS.slice(firstIndex, firstIndex + STUDENTS_PER_PAGE);
    for (const [cellIndex, student] of pageStudents.entries()) {
      await drawStudent(page, fonts, student, cellIndex);
    }
  }
  await writeFile(outputPath, await pdf.save());
}
