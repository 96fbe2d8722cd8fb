import { provideEmulators } from '../run/emulators';
import { portsFor } from '../run/environment';
import { run, script } from '../run/script';

script(async () => {
  const [projectList = '', ...jestArgs] = process.argv.slice(2);
  const projects = projectList.split(',');
  await provideEmulators({
    ports: portsFor('test'),
    functions: projects.includes('functions') ? 'built' : 'none',
  });
  // In band, because a test that runs the schedule would move on another file's repeats.
  await run('jest', [...jestArgs, '--runInBand', '--selectProjects', ...projects]);
});
