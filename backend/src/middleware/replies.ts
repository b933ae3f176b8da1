import type { Response } from 'express';

function send(response: Response, status: number, type: string, body: string | Buffer): void {
  response.statusCode = status;
  response.setHeader('Content-Type', type);
  response.setHeader('Cache-Control', 'no-store');
  response.end(body);
}

export const sendJson = (response: Response, json: string, status = 200): void =>
  send(response, status, 'application/json; charset=utf-8', json);

export const sendJpeg = (response: Response, image: Buffer): void => send(response, 200, 'image/jpeg', image);
