export function drawImage(path) {
  const fill = path.includes('selfie') ? '#c9b79c' : '#dfe8e2';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400"><rect width="640" height="400" fill="${fill}"/></svg>`;
}
