// Gives this process the variables of the emulated functions. Import it before any server module.
import { EMULATOR_VARIABLES, PROJECT_ID } from './environment.js';
import { ENV_FILE_PATH, readVariables, SECRET_FILE_PATH } from './environmentFiles.js';

// The files override the shell, so a production value exported there is never used.
Object.assign(
  process.env,
  readVariables(ENV_FILE_PATH),
  readVariables(SECRET_FILE_PATH),
  EMULATOR_VARIABLES,
  { GCLOUD_PROJECT: PROJECT_ID },
);
