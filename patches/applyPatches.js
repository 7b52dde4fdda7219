const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');

// `npm ci --workspace server` installs neither the app's packages nor patch-package.
if (existsSync('node_modules/expo'))
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
