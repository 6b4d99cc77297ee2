const urls = [];

export async function saveFile({ name, type, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  link.download = name;
  link.click();
  urls.push(link.href);
}

export function forgetSavedFiles() {
  for (const url of urls.splice(0)) URL.revokeObjectURL(url);
}
