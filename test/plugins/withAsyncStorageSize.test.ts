import { setUpAndroidProject } from './androidProject';
import withAsyncStorageSize from '../../plugins/withAsyncStorageSize';

const project = setUpAndroidProject();

function applySize(sizeInMegabytes: number) {
  return project.applyPlugin((config) => withAsyncStorageSize(config, { sizeInMegabytes }));
}

it('adds the size to the existing Gradle properties', async () => {
  await applySize(256);

  expect(project.readFile('gradle.properties').match(/.+/g)).toEqual([
    'hermesEnabled=true',
    'AsyncStorage_db_size_in_MB=256',
  ]);
});

it('replaces the size from an earlier prebuild', async () => {
  await applySize(64);
  await applySize(256);

  expect(project.readFile('gradle.properties').match(/AsyncStorage.+/g)).toEqual([
    'AsyncStorage_db_size_in_MB=256',
  ]);
});
