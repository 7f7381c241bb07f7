// Redraws the app's icons from app/assets/mark.svg.
import { join } from 'node:path';
import sharp from 'sharp';

const asset = (name) => join(import.meta.dirname, '../app/assets', name);
// The drawing leaves the margin that Android's adaptive icons crop; the other icons do without it.
const cropped = (margin) =>
  sharp(asset('mark.svg'), { density: 144 }).extract({
    left: margin,
    top: margin,
    width: 2048 - 2 * margin,
    height: 2048 - 2 * margin,
  });

await cropped(0).resize(1024).toFile(asset('mark.png'));
await cropped(340).resize(1024).flatten({ background: '#FD501E' }).toFile(asset('icon.png'));
await cropped(530).resize(96).toFile(asset('notification.png'));
