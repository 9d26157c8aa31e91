export { TEST_CODE_PATH } from '../../dev/testCode';
