/** @jest-environment node */
import express from 'express';
import request from 'supertest';
import { recitationRouter } from '../../../dev/server/recitation';

test('the stand-in recitation answers the range with which iOS probes a stream', async () => {
  const reply = await request(express().use(recitationRouter()))
    .get('/Abdurrahmaan_As-Sudais_192kbps/112004.mp3')
    .set('Range', 'bytes=0-1');
  expect([reply.status, reply.type, [...reply.body]]).toEqual([206, 'audio/mpeg', [0xff, 0xfb]]);
});
