// Generated evidence, as `{name, mimeType, buffer}`; `buffer` is a Uint8Array. The fake API's demo
// runs this on a phone, hence the libraries' self-contained builds.
const { PDFDocument } = require("pdf-lib/dist/pdf-lib.js");
const { PNG } = require("pngjs/browser");

const IMAGE_SIZE_PIXELS = 480;
const DESK_COLOUR = [176, 148, 116];
const PAPER_COLOUR = [250, 249, 244];
const RULE_COLOUR = [190, 198, 208];
const INK_COLOUR = [38, 64, 140];

/** A one-page PDF. `lines` must be within Windows-1252, the encoding of its built-in font. */
async function createPdfFile(name = "Calibration certificate.pdf", lines = ["Sample evidence"]) {
  const document = await PDFDocument.create();
  const page = document.addPage();
  page.drawText(lines.join("\n\n"), { x: 56, y: 770, size: 14, lineHeight: 18, maxWidth: 480 });
  return { name, mimeType: "application/pdf", buffer: await document.save() };
}

function fillRectangle(image, [left, top, width, height], colour) {
  const pixel = [...colour, 255];
  const row = Uint8Array.from(
    { length: width * pixel.length },
    (_, index) => pixel[index % pixel.length],
  );
  for (let y = top; y < top + height; y += 1) {
    image.data.set(row, (y * image.width + left) * pixel.length);
  }
}

/** A PNG that resembles a photograph of a filled-in log sheet. */
function createImageFile(name = "Temperature log.png") {
  const image = new PNG({ width: IMAGE_SIZE_PIXELS, height: IMAGE_SIZE_PIXELS });
  fillRectangle(image, [0, 0, IMAGE_SIZE_PIXELS, IMAGE_SIZE_PIXELS], DESK_COLOUR);
  fillRectangle(image, [70, 24, 340, 432], PAPER_COLOUR);
  fillRectangle(image, [94, 48, 180, 16], INK_COLOUR);
  for (let rowIndex = 0; rowIndex < 10; rowIndex += 1) {
    const top = 92 + rowIndex * 34;
    fillRectangle(image, [94, top, 292, 2], RULE_COLOUR);
    for (let columnIndex = 0; columnIndex < 3; columnIndex += 1) {
      const width = 30 + ((name.length * (rowIndex + 1) + columnIndex * 17) % 50);
      fillRectangle(image, [100 + columnIndex * 98, top + 15, width, 5], INK_COLOUR);
    }
  }
  // The default tries every filter on every row, which takes seconds in Jest's sandbox.
  const bytes = PNG.sync.write(image, { filterType: 0 });
  return { name, mimeType: "image/png", buffer: Uint8Array.from(bytes) };
}

module.exports = { createImageFile, createPdfFile };
