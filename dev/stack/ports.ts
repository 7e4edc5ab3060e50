import { once } from 'node:events';
import { connect } from 'node:net';

export async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Takes each port by the name of the setting that moves it. */
export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [setting, port] of Object.entries(ports)) {
    if (await isListening(port)) {
      throw new Error(
        `Port ${port} is in use. Stop what is using it, or set ${setting} to another.`,
      );
    }
  }
}
