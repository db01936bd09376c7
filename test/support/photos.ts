import sharp from 'sharp';

/** A JPEG in base64 that says where it was taken. */
export async function photoOf(width = 800, height = 600) {
  const image = sharp({ create: { width, height, channels: 3, background: '#C8693A' } }).withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' },
  });
  return (await image.jpeg().toBuffer()).toString('base64');
}
