const WIDTH = 1200;
const HEIGHT = 720;

/** The fill colour and SVG path of each shape, from back to front. */
const SHAPES = [
  ['#FBD9A5', 'M0 0h1200v720H0z'],
  ['#F59A33', 'M270 400a110 110 0 1 1 220 0 110 110 0 1 1-220 0z'],
  ['#C98F6B', 'M0 400q140-50 300 20t420-30 480 10v80H0z'],
  ['#4E7284', 'M0 460h1200v260H0z'],
  ['#F7BE77', 'M290 490h180v8H290zM320 524h120v8H320zM350 558h60v8h-60z'],
  ['#3F5D6D', 'M760 480h220v110l-110 60-110-60z'],
  ['#263040', 'M760 480V320l110-90 110 90v130h220v30z'],
  ['#263040', 'M690 430a56 56 0 1 1 112 0 56 56 0 1 1-112 0z'],
  ['#FFF8DE', 'M825 340h28v40h-28zM890 340h28v40h-28z'],
];

/** Returns a PNG of a mill at dusk, as base64. */
export function drawSampleImage() {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d');
  for (const [color, path] of SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/png').split(',')[1];
}
