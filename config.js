/** The server's address, for example `https://floorspot.example.com`. Inlined at build time. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL;
