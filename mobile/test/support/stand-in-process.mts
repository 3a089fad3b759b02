// Runs in a process of its own, since Jest's React Native environment cannot load the server.
import { Client } from '../../../server/test/support/client';
import { pdfOf, picture } from '../../../server/test/support/files';
import { startStandIn } from '../../../server/test/support/stand-in';

let standIn, employee;

const commands = {
  async open() {
    standIn = await startStandIn();
    employee = await new Client(standIn.url).signIn(standIn.employee);
    return { url: standIn.url, login: standIn.employee };
  },
  close: () => standIn?.close(),
  flip: (switches) => void Object.assign(standIn.switches, switches),
  addAssociate: (associate) => standIn.addAssociate(associate),
  moveAsColleague: async (plot, status) => {
    const colleague = await new Client(standIn.url).signIn(await standIn.addEmployee('second@example.com'));
    return (await colleague.move(plot, status)).status;
  },
  office: (method, ...args) => employee[method](...args),
  statusForGuest: async (path) => (await new Client(standIn.url).get(path)).status,
  addFile: async (fields) => employee.addMedia(fields, Buffer.from(await commands.sample(fields.kind))),
  sample: async (kind) => [...(kind === 'brochure' ? pdfOf() : await picture().png().toBuffer())],
};

process.on('message', async ({ id, command, args }) => {
  try {
    process.send({ id, result: await commands[command](...args) });
  } catch (error) {
    process.send({ id, error: String(error) });
  }
});
process.on('disconnect', () => process.exit());
