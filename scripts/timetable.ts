import { runCommand } from './support/runCommand';
import { readOptions } from './timetable/options';
import { timetableCsv } from './timetable/timetableCsv';

runCommand(() => console.log(timetableCsv(readOptions(process.argv.slice(2)))));
