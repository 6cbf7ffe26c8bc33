import { Fault } from './Fault';

type Prompts = typeof import('@clack/prompts');

export function onTerminal(): boolean {
  return Boolean(process.stdin.isTTY && process.stdout.isTTY);
}

/** Puts a question to the person at the terminal. Ctrl+C ends the command. */
export async function ask<Answer>(
  question: (prompts: Prompts) => Promise<Answer>,
): Promise<Exclude<Answer, symbol>> {
  const prompts = await import('@clack/prompts');
  const answer = await question(prompts);
  if (prompts.isCancel(answer)) throw new Fault('Cancelled.');
  return answer as Exclude<Answer, symbol>;
}
