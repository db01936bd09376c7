import { randomUUID } from 'node:crypto';
import { HOUR, starterForm } from '@fullchair/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  approvePayment,
  bookByHand,
  booked,
  cancelAsClient,
  checkOut,
  complete,
  confirmWarning,
  fillForm,
  getLastPathSegment,
  startsOn,
} from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import type { Pro } from '../support/people';
import { photoOf } from '../support/photos';
import { world } from './world';

const TATTOO = { business: { trade: 'tattoo_artist' } } as const;
const BRIEF = { description: 'A heron in fine line', placement: 'Forearm', sizeCm: 12 };

describe('walk-ins', () => {
  async function queueing(pro: Pro, ...names: string[]) {
    for (const name of names)
      await pro.api.addWalkIn({ who: { name, saveAsClient: false }, serviceId: pro.service.id });
    return pro.api.getQueue({});
  }

  test('wait around booked appointments, can be reordered, and stay out of the client list', async () => {
    const { pro } = await booked(world, { service: { durationMin: 30 } });
    world.setClock(at('09:20'));
    const [theo, sam, ada] = await queueing(pro, 'Theo', 'Sam', 'Ada');
    expect([theo, sam, ada].map((walkIn) => walkIn!.waitMin)).toEqual([0, 70, 100]);

    await pro.api.orderQueue({ ids: [sam!.id, theo!.id] });
    await pro.api.dropWalkIn({ id: theo!.id });
    expect((await pro.api.getQueue({})).map(({ name }) => name)).toEqual(['Sam', 'Ada']);
    expect((await pro.api.listClients({})).items).toHaveLength(1);
  });

  test('remove online slots from the moment they sit down until they are done', async () => {
    const pro = await newPro(world, { service: { durationMin: 30, bufferMin: 5 } });
    world.setClock(at('09:00'));
    const [{ id }] = await queueing(pro, 'Theo');
    await pro.api.startWalkIn({ id });
    expect((await startsOn(pro, pro.service.id))[0]).toBe('09:45');
    world.setClock(at('10:00'));
    expect((await startsOn(pro, pro.service.id))[0]).toBe('10:30');

    await complete(pro, (await pro.api.getQueue({}))[0]!.bookingId!);
    expect([(await startsOn(pro, pro.service.id))[0], await pro.api.getQueue({})]).toEqual([
      '10:00',
      [],
    ]);
  });

  test("that overrun push back the calendar's next gap", async () => {
    const pro = await newPro(world, { service: { durationMin: 30 } });
    world.setClock(at('09:00'));
    const [{ id }] = await queueing(pro, 'Theo');
    await pro.api.startWalkIn({ id });
    world.setClock(at('10:00'));

    const [today] = await pro.api.getCalendar({ from: '2027-02-02' });
    expect(today.gaps[0].startMin).toBe(10 * 60 + 15);
  });

  test('who left without a booking can be removed from the client list', async () => {
    const pro = await newPro(world);
    await pro.api.addWalkIn({
      who: { name: 'Theo', saveAsClient: true },
      serviceId: pro.service.id,
    });
    await pro.api.dropWalkIn({ id: (await pro.api.getQueue({}))[0].id });

    await pro.api.removeClient({ id: (await pro.api.listClients({})).items[0].id });

    expect((await pro.api.listClients({})).items).toEqual([]);
  });

  test('may overlap a booking, after a warning', async () => {
    const { pro } = await booked(world);
    world.setClock(at('09:30'));
    const [{ id }] = await queueing(pro, 'Theo');
    await expect(pro.api.startWalkIn({ id })).rejects.toThrow(
      'It runs into your 10:00 AM booking.',
    );
    await confirmWarning((confirmed) => pro.api.startWalkIn({ id, confirmed }));
    expect((await pro.api.getHome({})).appointments).toMatchObject([
      { clientName: 'Theo', status: 'checked_in', source: 'walk_in' },
      { status: 'booked' },
    ]);
  });
});

describe('forms', () => {
  test('an intake is required at checkout, and keeps its questions as they were asked', async () => {
    const [pro, client, formId] = [await newPro(world), await newClient(world), randomUUID()];
    const starter = starterForm('nail_tech', 'intake');
    await pro.api.saveForm({ id: formId, ...starter });
    await pro.api.editService({ ...pro.service, formTemplateId: formId, depositValue: 0 });
    const order = { serviceId: pro.service.id, start: at('10:00') };
    const { deal, intake } = await client.api.getOffer(order);
    const request = { ...order, deal, method: 'card', accepted: true, surface: 'web' } as const;

    await expect(
      client.api.checkout({ ...request, intake: { version: 1, answers: { q1: 'Glitter' } } }),
    ).rejects.toMatchObject({
      fields: { q1: 'Pick one of the answers.', q2: 'Please answer this.' },
    });
    const { bookingId: id } = await client.api.checkout({
      ...request,
      intake: fillForm(intake!, 'Latex'),
    });
    await pro.api.saveForm({ id: formId, ...starter, fields: starter.fields.slice(0, 1) });
    await pro.api.removeForm({ id: formId });

    const { forms, payLink } = await pro.api.getAppointment({ id });
    expect(forms).toMatchObject([{ fields: starter.fields, answers: { q3: 'Latex' } }]);
    expect((await world.guest.getVisit({ ref: getLastPathSegment(payLink) })).forms).toMatchObject([
      { answers: null, answeredAt: expect.any(String) },
    ]);
  });

  test('a tattoo cannot start or be completed without consent and an ID check', async () => {
    const { pro, client, id } = await booked(world, TATTOO);
    world.setClock(at('10:00'));
    await expect(pro.api.checkIn({ id })).rejects.toThrow(
      'Needs a signed consent form and an ID check first.',
    );
    const [consent] = (await client.api.getVisit({ ref: id })).forms;
    await client.api.answerVisitForm({ ref: id, formId: consent!.id, ...fillForm(consent!) });
    await expect(
      pro.api.answerAppointmentForm({ id, formId: consent!.id, ...fillForm(consent!, 'Changed') }),
    ).rejects.toThrow('already been signed');
    await expect(complete(pro, id)).rejects.toThrow('Needs an ID check first.');
    expect(await pro.api.listPaperwork({})).toMatchObject([
      { id, isConsentSigned: true, isIdChecked: false },
    ]);

    await pro.api.setIdChecked({ id, idChecked: true });
    expect(await pro.api.checkIn({ id })).toMatchObject({
      status: 'checked_in',
      idCheck: { at: at('10:00') },
    });
  });

  test('no other path gets round that rule', async () => {
    const pro = await newPro(world, TATTOO);
    const [standard] = await pro.api.listForms({});
    await expect(pro.api.removeForm({ id: standard!.id })).rejects.toThrow(
      'edited but not removed',
    );
    await expect(
      pro.api.saveForm({ ...standard!, fields: standard!.fields.slice(0, 1) }),
    ).rejects.toThrow('needs a required signature');
    await expect(
      complete(pro, (await bookByHand(pro, at('09:00', '2027-01-26'))).id),
    ).rejects.toThrow('signed consent');
    await pro.api.addWalkIn({
      who: { name: 'Theo', saveAsClient: true },
      serviceId: pro.service.id,
    });
    await expect(pro.api.startWalkIn({ id: (await pro.api.getQueue({}))[0]!.id })).rejects.toThrow(
      'signed consent',
    );
  });
});

describe('design requests', () => {
  async function quoted() {
    const [pro, client] = [await newPro(world, TATTOO), await newClient(world)];
    const { id } = await client.api.sendDesignRequest({
      slug: pro.business.slug,
      ...BRIEF,
      images: [await photoOf()],
    });
    await pro.api.quoteDesign({
      id,
      serviceId: pro.service.id,
      priceCents: 300_00,
      depositCents: 75_00,
      durationMin: 150,
      reply: 'Love it',
    });
    const [design] = await client.api.listSentDesigns({});
    return { pro, client, design: design!, serviceId: design!.quote!.serviceId };
  }

  test('a quote is booked once, by its client alone, and opens again if that is cancelled', async () => {
    const { pro, client, serviceId } = await quoted();
    await expect(checkOut(await newClient(world), serviceId, at('10:00'))).rejects.toMatchObject({
      code: 'not_found',
    });
    const { bookingId, payUrl } = await checkOut(client, serviceId, at('10:00'));
    await approvePayment(world, payUrl);

    expect(await client.api.getVisit({ ref: bookingId })).toMatchObject({
      end: at('12:30'),
      servicePriceCents: 300_00,
      paidCents: 75_00,
    });
    expect([await pro.api.listDesignRequests({}), await pro.api.listServices({})]).toMatchObject([
      [{ status: 'booked', bookingId }],
      [{}],
    ]);
    await expect(checkOut(client, serviceId, at('14:00'))).rejects.toMatchObject({
      code: 'not_found',
    });
    await cancelAsClient(client, bookingId);
    expect(await client.api.listSentDesigns({})).toMatchObject([{ status: 'quoted' }]);
  });

  test('their photos are served only under an address that expires', async () => {
    const { url } = (await quoted()).design.photos[0]!;
    const statusOf = async (address: string) => (await world.server.app.inject(address)).statusCode;
    expect([
      await statusOf(url),
      await statusOf(url.replace(/~[^/]+/, '')),
      await statusOf(url.replace('~1', '~9')),
    ]).toEqual([200, 404, 404]);
    world.setClock(Date.now() + 2 * HOUR);
    expect(await statusOf(url)).toBe(410);
  });

  test('a merge keeps them, with forms and messages', async () => {
    const { pro, client, serviceId } = await quoted();
    const { bookingId: ref, payUrl } = await checkOut(client, serviceId, at('10:00'));
    await approvePayment(world, payUrl);
    const [consent] = (await client.api.getVisit({ ref })).forms;
    await client.api.answerVisitForm({ ref, formId: consent!.id, ...fillForm(consent!) });
    await client.api.sendMessage({
      as: 'client',
      ref: pro.business.slug,
      id: randomUUID(),
      text: 'See you then',
    });

    const { id } = await pro.api.addClient({ name: 'Rina K', phone: '', email: '' });
    await pro.api.mergeClients({
      id,
      otherId: (await pro.api.listDesignRequests({}))[0]!.clientId,
    });
    expect(await pro.api.listDesignRequests({})).toMatchObject([
      { clientId: id, status: 'booked' },
    ]);
    expect(await pro.api.listClientForms({ id })).toMatchObject([{ id: consent!.id }]);
    expect((await pro.api.listMessages({ as: 'pro', ref: id })).messages).toMatchObject([
      { text: 'See you then' },
    ]);
  });
});

describe('a photo', () => {
  test('is resized and loses its location', async () => {
    const pro = await newPro(world);
    await pro.api.addLookbookItem({ image: await photoOf(2400, 1200), caption: 'Chrome tips' });
    const [{ photo }] = (await world.guest.getProvider({ slug: pro.business.slug })).lookbook;
    for (const [url, width] of [
      [photo.url, 1600],
      [photo.thumbnailUrl, 400],
    ] as const) {
      const metadata = await sharp((await world.server.app.inject(url)).rawPayload).metadata();
      expect([metadata.width, metadata.exif]).toEqual([width, undefined]);
    }
  });

  test.each([
    [
      'no image',
      async () => Buffer.from('%PDF-1.7').toString('base64'),
      "isn't a JPEG, PNG or WebP",
    ],
    ['empty', async () => '!', "isn't a JPEG, PNG or WebP"],
    [
      'a drawing that could hold a script',
      async () =>
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>').toString(
          'base64',
        ),
      "isn't a JPEG",
    ],
    ['cut short', async () => (await photoOf()).slice(0, 1200), "isn't a JPEG"],
    ['too many pixels', () => photoOf(5200, 5000), 'at most 25 megapixels'],
    ['too many bytes', async () => Buffer.alloc(5.5 * 2 ** 20).toString('base64'), 'at most 5 MB'],
  ])('that is %s is refused with the reason', async (_, image, reason) => {
    const pro = await newPro(world);
    await expect(pro.api.setBusinessPhoto({ image: await image() })).rejects.toThrow(reason);
  });
});
