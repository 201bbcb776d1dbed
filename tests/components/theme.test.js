import { colors, tones } from "../../src/styles/theme";

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ...Object.entries(tones).map(([name, tone]) => [`the ${name} tone`, tone.text, tone.background]),
  ["secondary text", colors.secondaryText, colors.page],
  ["a link", colors.accentText, colors.page],
  ["a danger button", colors.onNavy, colors.danger],
  ["secondary header text", colors.onNavySecondary, colors.forest],
])("%s has a contrast of at least 4.5", (name, textColor, backgroundColor) => {
  expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
});
