import { issueCode } from './guestCode/issueCode';
import { readOrder } from './guestCode/options';
import { operatorFile } from './operator/readOperator';
import { loadEnvironment } from './support/environment';
import { runCommand } from './support/runCommand';

runCommand(() => {
  const today = new Date().toISOString().slice(0, 10);
  const order = readOrder(process.argv.slice(2), today);
  console.log(issueCode(operatorFile(loadEnvironment()), order));
});
