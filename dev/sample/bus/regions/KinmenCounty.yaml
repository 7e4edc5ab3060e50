operators:
  0001:
    name: 金門 | City Bus and Ferry Management Office, Kinmen County

routes:
  - id: 11
    name: 紅1往山外 | Red 1 Bound for Shanwai
    operators: [0001]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 11
        direction: 0
        stops: |
          金城站 24.4314,118.3213 工業區 農產中心 龍門大鎮 消合社 榜林圓環 伯玉路二段 柏昱新居
          前厝一(家樂福) 前厝二 前厝三 盤山 中山林一 中山林 雙乳山 水庫 前山門 伯玉路三段 國校
          開瑄國小 小徑二 小徑一 柳林路口 成功 夏興 后園 塔后 陶瓷廠 湖前 市港路 武德新莊 山外站

places: |
  24.43312,118.32003 金城站 Jincheng Station
  24.43298,118.32537 工業區 Industrial District
  24.43469,118.32689 農產中心 Nongchan Center
  24.43612,118.32787 龍門大鎮 Longmendajhen
  24.43749,118.32882 消合社 Siaoho Society
  24.43863,118.33092 榜林圓環 Banglin Cirque
  24.43921,118.33319 伯玉路二段 Boyu Rd. Sec.2
  24.43983,118.33562 柏昱新居 Boyusinjyu
  24.44060,118.33779 前厝一(家樂福) Qiancuo 1
  24.44087,118.33951 前厝二 Qiancuo 2
  24.44139,118.34176 前厝三 Qiancuo 3
  24.44225,118.34506 盤山 Panshan
  24.44346,118.34994 中山林一 Sun Yat-sen Memorial Forest 1
  24.44418,118.35255 中山林 Sun Yat-sen Memorial Forest
  24.44488,118.35533 雙乳山 Shuangru Mount
  24.44561,118.35990 水庫 Dam
  24.44594,118.36541 前山門 Qianshanmen
  24.44637,118.37173 伯玉路三段 Boyu Rd. Sec.3
  24.44666,118.37600 國校 Guoxiao
  24.44671,118.37705 開瑄國小 kaiXuan Elementary school
  24.44708,118.38251 小徑二 Xiaojing 2
  24.44723,118.38459 小徑一 Xiaojing 1
  24.44501,118.38704 柳林路口 Liulin Rd. Entrance
  24.44064,118.39142 成功 Chenggong
  24.43928,118.39428 夏興 Xiaxing
  24.43773,118.40315 后園 Houyuan
  24.43767,118.40712 塔后 Tahou
  24.43659,118.40848 陶瓷廠 Ceramic Factory
  24.43636,118.41031 湖前 Huqian
  24.43803,118.41149 市港路 Shigang Road
  24.44018,118.41297 武德新莊 Wude Xinzhuang
  24.44210,118.41400 山外站 Shanwai Station
