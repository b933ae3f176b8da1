/** Faults that arise on the phone. The server never sends them. */
export const deviceFaults = {
  unreachable: [503, "Can't reach the server"],
  storage_failed: [507, 'This was not saved, because the phone could not store it. Free some space and try again.'],
  bad_server_address: [400, 'Enter the address of your server, such as https://time.example.com.'],
} as const;
