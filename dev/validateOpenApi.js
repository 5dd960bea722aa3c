// Prints the platform contract as dereferenced JSON, or exits non-zero if it is not valid OpenAPI.
import { join } from 'node:path';
import SwaggerParser from '@apidevtools/swagger-parser';

const path = join(import.meta.dirname, '../docs/platform-openapi.yaml');

console.log(JSON.stringify(await SwaggerParser.validate(path)));
