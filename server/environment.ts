export const getDatabaseUrl = (): string => {
  const {DATABASE_URL} = process.env;
  if (!DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is not set; expected postgres://USER:PASSWORD@HOST:PORT/DATABASE',
    );
  }
  return DATABASE_URL;
};

export const getListenAddress = (): {host: string; port: number} => {
  const {HOST = '127.0.0.1', PORT = '8080'} = process.env;
  if (!/^\d+$/.test(PORT) || Number(PORT) > 65535) {
    throw new Error(
      `PORT must be an integer in [0, 65535], received "${PORT}"`,
    );
  }
  return {host: HOST, port: Number(PORT)};
};
