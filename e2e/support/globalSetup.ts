import { prepareStack } from '../../dev/harness/stack';

export default async function globalSetup() {
  const { discard, ...prepared } = await prepareStack();
  process.env.PREPARED_STACK = JSON.stringify(prepared);
  return discard;
}
