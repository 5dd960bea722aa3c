import { execFileSync } from 'node:child_process';
import Ajv from 'ajv/dist/2020.js';
import { addHours } from 'date-fns';
import { buildTask } from '../../dev/platform-simulator/tasks.js';
import { callAction, sendEvent } from '../../dev/server.js';
import { requestBondReleaseAction } from '../../functions/bonds/releaseBond.js';
import { EVENT_HANDLERS } from '../../functions/platform/eventHandlers.js';
import { retryOutbox } from '../../functions/platform/outbox.js';
import { publishReliability } from '../../functions/tasks/publishReliability.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { useSimulator } from './support/simulator.js';

// swagger-parser calls `require` on an ES module, which Node supports and Jest 29 does not.
const apiDocument = JSON.parse(execFileSync(process.execPath, ['dev/validateOpenApi.js']));
const { schemas } = apiDocument.components;
const ajv = new Ajv({ validateFormats: false, strict: false });

const simulator = useSimulator();

/** Returns `[type, schema of data]` for each event of an envelope schema. */
function listEventSchemas({ oneOf }) {
  return oneOf.map(({ properties }) => [properties.type.const, properties.data]);
}

function findSchemaErrors(schema, value) {
  return ajv.validate(schema, value) ? null : ajv.errors;
}

test('is a valid OpenAPI 3.1 document', () => {
  expect(apiDocument.openapi).toBe('3.1.0');
});

test('documents exactly the event types that the server handles', () => {
  const types = listEventSchemas(schemas.PlatformEvent).map(([type]) => type);

  expect(types.sort()).toEqual(Object.keys(EVENT_HANDLERS).sort());
});

describe.each(listEventSchemas(schemas.PlatformEvent))('%s', (type, documentedSchema) => {
  const serverSchema = EVENT_HANDLERS[type].schema;

  test("has an example that passes the server's schema", () => {
    expect(serverSchema.safeParse(documentedSchema.examples[0]).error).toBeUndefined();
  });

  test("has the server's fields, and requires the same ones", () => {
    const fields = Object.keys(serverSchema.shape).sort();
    const requiredFields = fields.filter((field) => !serverSchema.shape[field].isOptional());

    expect(Object.keys(documentedSchema.properties).sort()).toEqual(fields);
    expect((documentedSchema.required ?? []).toSorted()).toEqual(requiredFields);
  });
});

test.each([schemas.PlatformEvent, schemas.VouchlineEvent].flatMap(listEventSchemas))(
  'the example of %s passes its documented schema',
  (_, schema) => {
    expect(findSchemaErrors(schema, schema.examples[0])).toBeNull();
  },
);

test('the events that the server sends pass their documented schemas', async () => {
  await configurePlatform();
  const { applicantId } = await createActiveMember(await createFundedManager());
  await sendEvent('task.updated', buildTask({ applicantId, status: 'verified' }));
  await callAction(requestBondReleaseAction, await createFundedManager());
  await publishReliability({ now: new Date() });

  await retryOutbox({ now: addHours(new Date(), 1) });

  const events = simulator.events.listEvents();
  const errors = events.map((event) => [
    event.type,
    findSchemaErrors(schemas.VouchlineEvent, event),
  ]);
  expect(Object.fromEntries(errors)).toEqual({
    'request.decided': null,
    'member.updated': null,
    'cluster.updated': null,
    'bond.release_requested': null,
  });
});
