import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

// Runs in a worker thread, which is given a workbook's bytes and answers with its tabs.
parentPort.postMessage(await readExcelFile(Buffer.from(workerData)));
