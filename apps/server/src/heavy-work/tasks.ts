// The script of the pool's threads. Each export is a task from plain data to plain data, which can pass between
// threads. A task loads its code on first use, so that neither the server nor a thread holds what it never runs.
import type { PdfContent } from '../pdf/proposal-pdf';
import type { Job } from '../price-lists/job';

export const readPriceList = async (job: Job) => (await import('../price-lists/job')).runJob(job);

export const drawPdf = async (content: PdfContent) => (await import('../pdf/draw-pdf')).drawPdf(content);
