import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// expo-router takes the web build's base path off as a plain prefix: /approvals would be "rovals".
test('no route begins with the letters of the base path /app', () => {
  const routes = readdirSync(join(__dirname, '../app'), { recursive: true }).map((file) =>
    file.replaceAll(/\(.*?\)./g, ''),
  );
  expect(routes).toContain('sign-in.tsx');
  expect(routes.filter((route) => route.startsWith('app'))).toEqual([]);
});
