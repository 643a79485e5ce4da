import { once } from 'node:events';
import { createServer } from 'node:http';
import * as fc from 'fast-check';
import { createEcbRateSource, readObservations } from '@/device/ecbRateSource';

const DATA_COLUMNS =
  'KEY,FREQ,REF_AREA,CURRENCY,PROVIDER_FM,INSTRUMENT_FM,PROVIDER_FM_ID,DATA_TYPE_FM,TIME_PERIOD,OBS_VALUE';
const SERIES_FIELDS = 'FM.M.U2.EUR.RT.MM.EURIBOR1YD_.HSTA,M,U2,EUR,RT,MM,EURIBOR1YD_,HSTA';

/** Builds a reply in the ECB's CSV layout. Each of `rows` is "period,value". */
function buildCsv(rows: string[], attributeCount = 0): string {
  const attributes = Array.from({ length: attributeCount }, (_, index) => `,ATTRIBUTE_${index}`);
  const lines = rows.map(
    (row) => `${SERIES_FIELDS},${row}${',"quoted, with a comma"'.repeat(attributeCount)}`,
  );
  return [DATA_COLUMNS + attributes.join(''), ...lines, ''].join('\r\n');
}

describe('against a loopback server', () => {
  const server = createServer();
  const getOrigin = () => `http://127.0.0.1:${server.address().port}`;
  const createSource = (timeoutMs?: number) =>
    createEcbRateSource({ origin: getOrigin(), timeoutMs });

  function serveReply(status: number, body: string) {
    const requests = [];
    server.on('request', (request, response) => {
      requests.push(request);
      response.writeHead(status, { connection: 'close' }).end(body);
    });
    return requests;
  }

  // A new port per test prevents fetch from reusing a connection that a previous test closed.
  beforeEach(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterEach(async () => {
    server.removeAllListeners('request').closeAllConnections();
    await once(server.close(), 'close');
  });

  test.each([10, 40])('parses a reply with %i columns', async (columnCount) => {
    serveReply(200, buildCsv(['2031-01,1.2345678', '2031-02,', '2031-03,-0.25'], columnCount - 10));
    expect(await createSource().fetchHistory('EURIBOR_12M')).toEqual([
      { period: '2031-01', value: 1.235 },
      { period: '2031-03', value: -0.25 },
    ]);
  });

  test.each([
    ['fetchHistory', 'EURIBOR_12M', 'EURIBOR1YD_', 'startPeriod=1999-01'],
    ['fetchHistory', 'EURIBOR_6M', 'EURIBOR6MD_', 'startPeriod=1999-01'],
    ['fetchLatest', 'EURIBOR_3M', 'EURIBOR3MD_', 'lastNObservations=1'],
  ])('%s(%s) requests the documented URL', async (method, tenor, series, range) => {
    const requests = serveReply(200, buildCsv(['2031-01,2.5']));
    await createSource()[method](tenor);
    expect(requests.map(({ url }) => url)).toEqual([
      `/service/data/FM/M.U2.EUR.RT.MM.${series}.HSTA?format=csvdata&detail=dataonly&${range}`,
    ]);
  });

  test('fetchLatest returns one observation', async () => {
    serveReply(200, buildCsv(['2031-01,2.5']));
    expect(await createSource().fetchLatest('EURIBOR_12M')).toEqual({
      period: '2031-01',
      value: 2.5,
    });
  });

  test.each([400, 404, 406, 500, 501, 503])('rejects status %i', async (status) => {
    serveReply(status, buildCsv(['2031-01,2.5']));
    await expect(createSource().fetchLatest('EURIBOR_12M')).rejects.toThrow(String(status));
  });

  test.each([
    ['an empty body', ''],
    ['a header without rows', buildCsv([])],
    ['captive portal HTML', '<!doctype html>\n<title>Sign in</title>'],
    ['an out-of-range value', buildCsv(['2031-01,250'])],
    ['a non-numeric value', buildCsv(['2031-01,1e3'])],
    ['an invalid period', buildCsv(['2031-13,2.5'])],
    ['a duplicate period', buildCsv(['2031-01,2.5', '2031-01,2.6'])],
    ['a body over 1 MB', buildCsv(['2031-01,2.5']) + '\r\n'.repeat(600_000)],
  ])('rejects %s', async (_, body) => {
    serveReply(200, body);
    await expect(createSource().fetchHistory('EURIBOR_12M')).rejects.toThrow();
  });

  test('times out when no headers arrive', async () => {
    await expect(createSource(100).fetchHistory('EURIBOR_12M')).rejects.toThrow('too long');
  });

  test('times out when the body stalls', async () => {
    server.on('request', (_, response) => response.write(buildCsv(['2031-01,2.5'])));
    await expect(createSource(300).fetchHistory('EURIBOR_12M')).rejects.toThrow('too long');
  });
});

describe('readObservations', () => {
  const parseValue = (text: string) => readObservations(buildCsv([`2031-01,${text}`]))[0].value;

  test.each([
    ['-0.4835', -0.484],
    ['1.0005', 1.001],
    ['1.0004999', 1],
    ['-0.0004', 0],
    ['3', 3],
  ])('rounds %s to %d', (text, expected) => {
    expect(parseValue(text)).toBe(expected);
  });

  test('rounds every tie away from zero', () => {
    fc.assert(
      fc.property(fc.integer({ min: -999, max: 9000 }), (thousandths) => {
        const expected = (thousandths + (thousandths < 0 ? -1 : 1)) / 1000;
        expect(parseValue(`${(thousandths / 1000).toFixed(3)}5`)).toBe(expected);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
