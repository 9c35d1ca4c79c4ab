import { execSync } from 'node:child_process';

// A package never holds the stand-in store, whatever the environment says.
execSync('npm run -s expo -- export --clear --platform web --output-dir dist/web', {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_STORE: '' },
});
