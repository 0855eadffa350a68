require('./src/index');
