export const receiptFaults = {
  receipt_locked: [409, 'This receipt is already uploaded. Change it on the web.'],
  receipt_deletion_locked: [409, 'This receipt has been deleted, and its photo with it.'],
  receipt_web_submits: [409, 'A receipt is submitted on the web, after its image is uploaded.'],
  receipt_uploading: [409, 'This receipt is being uploaded, and cannot be changed now.'],
  date_unreadable: [422, 'This is not a date. Write it like {{example}}.'],
  image_refused_size: [413, 'The server does not accept an image of this size.'],
  receipt_not_waiting: [409, 'This receipt is not waiting to be finished.'],
  image_too_large: [413, 'An image can have at most 20 MB and 50 megapixels.'],
  not_an_image: [415, 'This file is not an image that can be read.'],
} as const;
