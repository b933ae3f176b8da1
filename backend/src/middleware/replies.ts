import type { Response } from 'express';

const JSON_TYPE = 'application/json; charset=utf-8';

function begin(response: Response, status: number, type: string): Response {
  response.statusCode = status;
  return response.setHeader('Content-Type', type).setHeader('Cache-Control', 'no-store');
}

export const sendJson = (response: Response, json: string, status = 200): void =>
  void begin(response, status, JSON_TYPE).end(json);

export function sendJsonPieces(response: Response, pieces: Buffer[]): void {
  const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
  begin(response, 200, JSON_TYPE).setHeader('Content-Length', length);
  for (const piece of pieces) response.write(piece);
  response.end();
}

export const sendJpeg = (response: Response, image: Buffer): void => void begin(response, 200, 'image/jpeg').end(image);
