/** Renders assets/icon.svg into the icon and launch images of both native projects. */
const fs = require('node:fs');
const path = require('node:path');
const {Resvg} = require('@resvg/resvg-js');
const {PNG} = require('pngjs');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const IOS_ASSETS = 'ios/Quirelet/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];
const LAUNCH_ICON_SIZE = 96;

const PNG_COLOR_TYPES = {rgb: 2, rgba: 6};

const FULL_AREA = {offset: 0, size: 108};
const VISIBLE_AREA = {offset: 18, size: 72};

const iconSource = fs.readFileSync(
  path.join(PROJECT_ROOT, 'assets/icon.svg'),
  'utf8',
);

function composeSvg({
  layers = ['background', 'foreground'],
  area: {offset, size} = VISIBLE_AREA,
  cornerRadius = 0,
}) {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${offset} ${offset} ${size} ${size}">
      <defs>
        ${iconSource}
        <clipPath id="outline">
          <rect x="${offset}" y="${offset}" width="${size}" height="${size}" rx="${cornerRadius}"/>
        </clipPath>
      </defs>
      <g clip-path="url(#outline)">
        ${layers.map(layer => `<use href="#${layer}"/>`).join('')}
      </g>
    </svg>`;
}

function writeIcon(relativePath, pixelSize, {colorType = 'rgba', ...options}) {
  const renderer = new Resvg(composeSvg(options), {
    fitTo: {mode: 'width', value: pixelSize},
    font: {loadSystemFonts: false},
  });
  const image = PNG.sync.read(renderer.render().asPng());
  const outputPath = path.join(PROJECT_ROOT, relativePath);
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  fs.writeFileSync(
    outputPath,
    PNG.sync.write(image, {colorType: PNG_COLOR_TYPES[colorType]}),
  );
}

function writeIosIcons() {
  const iconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
  // The App Store rejects a default icon that has an alpha channel.
  writeIcon(`${iconSet}/icon.png`, 1024, {colorType: 'rgb'});
  for (const scale of IOS_SCALES) {
    writeIcon(
      `${IOS_ASSETS}/LaunchIcon.imageset/launch_icon@${scale}x.png`,
      LAUNCH_ICON_SIZE * scale,
      {cornerRadius: 16},
    );
  }
}

function writeAndroidIcons() {
  const icons = [
    ['mipmap', 'ic_launcher', 48, {cornerRadius: 16}],
    [
      'mipmap',
      'ic_launcher_background',
      108,
      {layers: ['background'], area: FULL_AREA},
    ],
    [
      'mipmap',
      'ic_launcher_foreground',
      108,
      {layers: ['foreground'], area: FULL_AREA},
    ],
    ['drawable', 'launch_icon', LAUNCH_ICON_SIZE, {cornerRadius: 16}],
  ];
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, size, options] of icons) {
      const relativePath = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
      writeIcon(relativePath, size * scale, options);
    }
  }
}

writeIosIcons();
writeAndroidIcons();
