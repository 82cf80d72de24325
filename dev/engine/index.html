<!doctype html>
<html lang="en">
  <title>Snugshot's engine</title>
  <link rel="icon" href="data:," />
  <input type="file" />
  <script type="module" src="./page.ts"></script>
</html>
