import { idSchema } from '@vouchline/domain/fields';
import { auditLedger } from './auditLedger.js';

const EXIT_CODES = { clean: 0, differences: 1, error: 2 };

async function runAudit([managerId, ...extraArguments]) {
  if (!idSchema.safeParse(managerId).success || extraArguments.length > 0) {
    throw new Error('usage: node functions/audit/cli.js <managerId>');
  }

  const differences = await auditLedger(managerId);
  for (const { name, id, expected, actual } of differences) {
    console.log(`${name} id=${id} expected=${expected} actual=${actual}`);
  }
  console.log(`managerId=${managerId} differenceCount=${differences.length}`);
  return differences.length > 0 ? EXIT_CODES.differences : EXIT_CODES.clean;
}

process.exitCode = await runAudit(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  return EXIT_CODES.error;
});
