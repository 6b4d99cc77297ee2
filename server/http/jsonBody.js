import express from 'express';

/** Reads a JSON body. Routes name it one by one, so that the others spend nothing on it. */
export const jsonBody = express.json({ limit: '200kb' });
