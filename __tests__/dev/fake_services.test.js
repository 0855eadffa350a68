import fc from 'fast-check';
import {createFakeServices} from '../../dev/createFakeServices';
import {encodeBase64} from '../../src/utils/bytes';
import {StorageFullError} from '../../src/utils/errors';

describe('the fake key-value store', () => {
  it('rejects a value above 2 MiB of UTF-8', async () => {
    const {keyValueStore} = createFakeServices();

    await expect(
      keyValueStore.setMany({a: '語'.repeat(700000)}),
    ).rejects.toThrow('exceeds');
  });

  it('rejects 500 keys in one call', async () => {
    const {keyValueStore} = createFakeServices();

    await expect(keyValueStore.getMany(Array(500).fill('a'))).rejects.toThrow(
      '500 keys',
    );
  });
});

describe('the fake file system', () => {
  it('rejects a write into a missing directory', async () => {
    const {fileSystem} = createFakeServices();

    await expect(fileSystem.writeBase64('/documents/a/b', '')).rejects.toThrow(
      'ENOENT',
    );
  });

  it.each(['copyFile', 'moveFile'])('rejects %s onto a file', async name => {
    const {fileSystem} = createFakeServices();
    await fileSystem.writeBase64('/documents/a', '');
    await fileSystem.writeBase64('/documents/b', '');

    await expect(
      fileSystem[name]('/documents/a', '/documents/b'),
    ).rejects.toThrow('EEXIST');
  });

  it('keeps a sibling whose name starts with a removed name', async () => {
    const {fileSystem} = createFakeServices();
    await fileSystem.addFile('/documents/a/1', new Uint8Array());
    await fileSystem.addFile('/documents/ab/1', new Uint8Array());

    await fileSystem.removePath('/documents/a');

    expect(fileSystem.listFilePaths()).toEqual(['/documents/ab/1']);
  });

  it('reads any range across appended chunks', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.uint8Array(), {minLength: 1}),
        fc.nat(40),
        fc.nat(40),
        async (chunks, position, length) => {
          const {fileSystem} = createFakeServices();
          for (const chunk of chunks) {
            await fileSystem.appendBase64('/documents/a', encodeBase64(chunk));
          }

          const range = await fileSystem.readBase64Range(
            '/documents/a',
            position,
            length,
          );

          expect(range).toBe(
            Buffer.concat(chunks).toString(
              'base64',
              position,
              position + length,
            ),
          );
        },
      ),
    ));
});

it('refuses to share a file outside the temporary directory', async () => {
  const {fileSystem, shareSheet} = createFakeServices();
  await fileSystem.writeBase64('/documents/a', '');

  await expect(shareSheet.shareFile({path: '/documents/a'})).rejects.toThrow(
    'outside',
  );
});

describe('write faults', () => {
  async function getWriteStatuses({fileSystem, keyValueStore}) {
    const results = await Promise.allSettled([
      keyValueStore.setMany({a: '1'}),
      fileSystem.writeBase64('/documents/a', ''),
      keyValueStore.removeMany(['a']),
    ]);
    return results.map(result => result.status);
  }

  it.each([
    ['failWriteAt', ['fulfilled', 'rejected', 'fulfilled']],
    ['failWritesFrom', ['fulfilled', 'rejected', 'rejected']],
  ])('%s counts from now across both stores', async (name, expected) => {
    const services = createFakeServices();
    await services.keyValueStore.setMany({earlier: '1'});

    services.writeFaults[name](2);

    expect(await getWriteStatuses(services)).toEqual(expected);
  });

  it('stores nothing on a full disk', async () => {
    const {keyValueStore, writeFaults} = createFakeServices();
    writeFaults.setDiskFull(true);

    await expect(keyValueStore.setMany({a: '1'})).rejects.toThrow(
      StorageFullError,
    );
    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });
});
