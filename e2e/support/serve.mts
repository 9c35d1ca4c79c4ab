import { serveWebApp } from '@/api/server/web-app';

console.log(await serveWebApp('build/web-test', Number(process.argv[2])));
