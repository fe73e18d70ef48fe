import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { colors, tierGradients } from '../../src/theme/tokens';
import {
  androidColors,
  androidGradient,
  androidVector,
  svg,
  xcodeAsset,
  xcodeColor,
} from './drawings';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Galet/Images.xcassets';

const { primary, page, onDark } = colors;
const ground = tierGradients.basic;

const appIcon = svg({ canvas: 1024, size: 680, color: onDark }, ground);
const launchMark = svg({ canvas: 288, size: 288, color: primary });

const files = {
  'src/assets/images/mark.svg': svg({ canvas: 96, size: 96, color: primary }),

  [`${ANDROID}/values/colors.xml`]: androidColors({ primary, page }),
  [`${ANDROID}/drawable/ic_launcher_background.xml`]: androidGradient(ground),
  // A launcher may crop all but a circle of 66 dp.
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: androidVector({
    canvas: 108,
    size: 48,
    color: onDark,
  }),
  [`${ANDROID}/drawable/ic_notification.xml`]: androidVector({
    canvas: 24,
    size: 24,
    color: onDark,
  }),
  [`${ANDROID}/drawable/launch_mark.xml`]: androidVector({
    canvas: 288,
    size: 96,
    color: primary,
  }),

  [`${IOS}/Page.colorset/Contents.json`]: xcodeColor(page),
  // The App Store refuses an icon with an alpha channel.
  [`${IOS}/AppIcon.appiconset/icon.png`]: await sharp(Buffer.from(appIcon))
    .removeAlpha()
    .png()
    .toBuffer(),
  [`${IOS}/AppIcon.appiconset/Contents.json`]: xcodeAsset({
    images: [
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  }),
  [`${IOS}/LaunchMark.imageset/mark.png`]: await sharp(Buffer.from(launchMark))
    .png()
    .toBuffer(),
  [`${IOS}/LaunchMark.imageset/Contents.json`]: xcodeAsset({
    images: [{ filename: 'mark.png', idiom: 'universal', scale: '3x' }],
  }),
};

for (const [path, content] of Object.entries(files)) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  console.log(path);
}
