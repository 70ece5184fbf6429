const [WIDTH, HEIGHT] = [1200, 900];
const [BRICK_WIDTH, BRICK_HEIGHT] = [180, 64];

function drawWall(pen: OffscreenCanvasRenderingContext2D, hue: number) {
  pen.fillStyle = '#b9b2a5';
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  for (let row = 0; row * BRICK_HEIGHT < HEIGHT; row++) {
    const offset = ((row % 2) * BRICK_WIDTH) / 2;
    for (let x = -offset; x < WIDTH; x += BRICK_WIDTH) {
      pen.fillStyle = `hsl(${hue} 26% ${44 + 6 * Math.sin(x * 7 + row * row)}%)`;
      pen.fillRect(x, row * BRICK_HEIGHT, BRICK_WIDTH - 8, BRICK_HEIGHT - 8);
    }
  }
}

/** A JPEG of a plaque on a wall, `width` pixels wide. It needs a browser's canvas. */
export async function drawSign(
  text: string,
  width: number,
): Promise<Uint8Array> {
  const scale = width / WIDTH;
  const canvas = new OffscreenCanvas(width, HEIGHT * scale);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser has no 2D canvas');
  pen.scale(scale, scale);
  drawWall(pen, text.length);

  pen.translate(WIDTH / 2, HEIGHT / 2);
  pen.fillStyle = 'rgb(0 0 0 / 30%)';
  pen.fillRect(-410, -216, 840, 460);
  pen.fillStyle = `hsl(${120 + text.length * 3} 28% 22%)`;
  pen.fillRect(-420, -230, 840, 460);
  pen.strokeStyle = pen.fillStyle = '#f1e3bd';
  pen.lineWidth = 6;
  pen.strokeRect(-392, -202, 784, 404);

  const [title = '', subtitle = ''] = text.split('\n');
  pen.textAlign = 'center';
  pen.font = 'bold 104px serif';
  pen.fillText(title, 0, -10, 700);
  pen.font = '52px serif';
  pen.fillText(subtitle, 0, 100, 700);

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
