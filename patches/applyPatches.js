const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');

// An install for the server alone has neither patch-package nor the packages that it patches.
if (existsSync('node_modules/patch-package'))
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
